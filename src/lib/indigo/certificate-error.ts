export function isCertificateError(message: string): boolean {
  return /certificate|CertPath|not verified/i.test(message);
}
