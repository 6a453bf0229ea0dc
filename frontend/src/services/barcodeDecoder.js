/** Phones decode barcodes with the system's own scanner, which needs no preparation. */
export function prepareBarcodeDecoder() {}
