export async function seedAgents(): Promise<void> {}
