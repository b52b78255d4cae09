import fc from 'fast-check';

// One fixed seed keeps runs repeatable. Set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
