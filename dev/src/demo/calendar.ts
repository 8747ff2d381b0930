export async function seedCalendar(): Promise<void> {}
