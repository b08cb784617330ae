import { createPrivateKey, X509Certificate } from "node:crypto";

export interface Credentials {
  /** The Pass Type ID certificate, then Apple's WWDR certificate that issued it, as PEM. */
  certificates: string;
  key: string;
}

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

const subjectField = ({ subject }: X509Certificate, name: string) =>
  new RegExp(`^${name}=(.+)$`, "m").exec(subject)?.[1];

/**
 * Throws, saying what to fix, for credentials whose passes an iPhone would reject without a word.
 * The pass's identifiers are taken from the certificate, so they cannot disagree with it.
 */
export function signerOf({ certificates, key }: Credentials, now: number) {
  const [own, issuer] = (certificates.match(PEM_CERTIFICATE) ?? []).map(
    (pem) => new X509Certificate(pem),
  );
  if (!own || !issuer || !own.verify(issuer.publicKey)) {
    throw new Error("The pass certificate must be followed by the WWDR one that issued it.");
  }
  for (const certificate of [own, issuer]) {
    if (now > Date.parse(certificate.validTo)) {
      throw new Error(`“${subjectField(certificate, "CN")}” expired on ${certificate.validTo}.`);
    }
  }
  if (!own.checkPrivateKey(createPrivateKey(key))) {
    throw new Error("WALLET_KEY is not the key of the pass certificate.");
  }
  const passTypeIdentifier = subjectField(own, "UID");
  const teamIdentifier = subjectField(own, "OU");
  if (!passTypeIdentifier?.startsWith("pass.") || !teamIdentifier) {
    throw new Error("The first certificate is not a Pass Type ID certificate.");
  }

  return {
    identifiers: { passTypeIdentifier, teamIdentifier },
    certificates: { signerCert: own.toString(), wwdr: issuer.toString(), signerKey: key },
  };
}

export type Signer = ReturnType<typeof signerOf>;
