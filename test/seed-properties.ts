import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 952, numRuns: 300 });
