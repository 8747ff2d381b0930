export async function seedMail(): Promise<void> {}
