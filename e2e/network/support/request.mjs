// One verified HTTPS request from the host that runs this. Takes the request and prints the answer, both as JSON.
import { readFileSync } from 'node:fs';

const { url, file, body, ...options } = JSON.parse(process.argv[2]);
const response = await fetch(url, { ...options, body: file ? readFileSync(file) : body });
const bytes = Buffer.from(await response.arrayBuffer());
console.log(JSON.stringify({ status: response.status, base64: bytes.toString('base64') }));
