const fc = require('fast-check');

fc.configureGlobal({ seed: 20270113, numRuns: 200 });
