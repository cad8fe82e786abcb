import { execFileSync } from 'node:child_process';

/** A self-signed certificate that is valid only for the name "localhost". */
export function createCertificate(): { key: string; cert: string } {
  const args = [
    ...['req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1', '-nodes'],
    ...['-keyout', '-', '-days', '1', '-subj', '/CN=localhost'],
    ...['-addext', 'subjectAltName=DNS:localhost'],
  ];
  const pem = execFileSync('openssl', args, { encoding: 'utf8', stdio: 'pipe' });
  const certificateIndex = pem.indexOf('-----BEGIN CERTIFICATE-----');
  return { key: pem.slice(0, certificateIndex), cert: pem.slice(certificateIndex) };
}
