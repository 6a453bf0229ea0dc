export async function handleInboundMail(services, request, response) {
  response.sendStatus(501);
}
