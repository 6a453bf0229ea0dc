export async function seedTickets() {}
