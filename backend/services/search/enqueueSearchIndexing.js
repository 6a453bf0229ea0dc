export function enqueueSearchIndexing() {}
