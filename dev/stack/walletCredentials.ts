import { DAY } from "@banquette/domain/time";
import type { Credentials } from "@banquette/functions/wallet/signer";
import forge from "node-forge";

const { pki, md } = forge;
const USER_ID = "0.9.2342.19200300.100.1.1";
const PASS_TYPE = "pass.example.banquette";

/** A chain shaped like Apple's, under an authority of our own. No iPhone accepts its passes. */
export function newWalletCredentials(expiresAt = Date.now() + 365 * DAY): Credentials {
  const authority = {
    keys: pki.rsa.generateKeyPair(2048),
    name: [{ shortName: "CN", value: "Banquette development authority" }],
  };
  const holder = {
    keys: pki.rsa.generateKeyPair(2048),
    name: [
      { type: USER_ID, value: PASS_TYPE },
      { shortName: "CN", value: `Pass Type ID: ${PASS_TYPE}` },
      { shortName: "OU", value: "DEVTEAM000" },
    ],
  };

  const chain = [holder, authority].map((subject, index) => {
    const certificate = pki.createCertificate();
    certificate.serialNumber = `0${index + 1}`;
    certificate.publicKey = subject.keys.publicKey;
    certificate.validity.notBefore = new Date(expiresAt - 366 * DAY);
    certificate.validity.notAfter = new Date(expiresAt);
    certificate.setSubject(subject.name);
    certificate.setIssuer(authority.name);
    certificate.setExtensions([{ name: "basicConstraints", cA: subject === authority }]);
    certificate.sign(authority.keys.privateKey, md.sha256.create());
    return pki.certificateToPem(certificate);
  });
  return { certificates: chain.join(""), key: pki.privateKeyToPem(holder.keys.privateKey) };
}
