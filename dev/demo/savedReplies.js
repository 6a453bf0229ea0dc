export async function seedSavedReplies() {}
