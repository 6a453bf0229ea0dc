export async function handleRadarWebhook(services, request, response) {
  response.sendStatus(501);
}
