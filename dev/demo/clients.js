export async function seedClients() {}
