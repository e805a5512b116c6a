#!/usr/bin/env node
import { startServer } from './server.js';
import { readSettings } from './settings.js';

const server = await startServer(readSettings(process.env));
console.log(`Serving ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
