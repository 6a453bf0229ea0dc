export async function seedHr() {}
