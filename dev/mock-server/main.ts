import { createDemoData } from '../demo-data/createDemoData';
import { serveMockServer } from './serveMockServer';

const port = Number(process.env.SERVER_PORT ?? 8000);

void serveMockServer(createDemoData(), port).then(({ url }) => {
  console.log(`Mock server: ${url} (GET /control lists the switches)`);
});
