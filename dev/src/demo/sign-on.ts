export async function seedSignOn(): Promise<void> {}
