import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

/** Makes a certificate for loopback, which the tests' own processes trust. */
export default async function makeCertificate() {
  const dir = await mkdtemp(`${tmpdir()}/afterglow-tls-`);
  const request = `req -x509 -days 2 -noenc -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=test
    -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem`;
  execFileSync('openssl', request.split(/\s+/), { cwd: dir, stdio: 'pipe' });
  process.env.NODE_EXTRA_CA_CERTS = `${dir}/certificate.pem`;
  return () => rm(dir, { recursive: true });
}
