export async function seedWork(): Promise<void> {}
