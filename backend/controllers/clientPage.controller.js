export async function handleClientPage(services, request, response) {
  response.sendStatus(501);
}
