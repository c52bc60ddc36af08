// expo/fetch passes on no error code, only text: `localizedDescription` on iOS, and the exception's `toString()` on Android.
const IOS_PATTERN = /certificate for this server/i;
const ANDROID_PATTERN = /java\.security\.cert\.|SSLPeerUnverifiedException|Chain validation failed|Unacceptable certificate/;

/** Other TLS errors do not match, because HTTPS to a plain HTTP port causes them too. */
export function isCertificateError(message: string): boolean {
  return IOS_PATTERN.test(message) || ANDROID_PATTERN.test(message);
}
