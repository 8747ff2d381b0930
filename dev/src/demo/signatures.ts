export async function seedSignatures(): Promise<void> {}
