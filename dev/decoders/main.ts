import { startSimulatedDecoder } from './simulated-decoder';

const [backendUrl, credential] = process.argv.slice(2);
if (!backendUrl || !URL.canParse(backendUrl) || !credential) {
  console.error('Runs one simulated decoder: npm run decoder -- BACKEND_URL CREDENTIAL');
  process.exit(1);
}

const decoder = startSimulatedDecoder({ backendUrl, credential, clock: Date });
let shown = '';
setInterval(() => {
  const view = JSON.stringify(decoder.view());
  if (view !== shown) console.log((shown = view));
}, 500);
