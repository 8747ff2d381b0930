export interface ProcessFormProps<TFields, TForm> {
  title: string;
  subtitle: string | undefined;
  submitLabel: string;
  initialValues: TFields;
  onSubmit: (form: TForm) => Promise<unknown>;
}

export interface CorrectableFormProps<TFields, TForm> extends ProcessFormProps<TFields, TForm> {
  /** The document that is being corrected, which is no overlap or duplicate of itself. */
  documentId?: string;
}
