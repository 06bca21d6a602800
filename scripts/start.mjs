if (process.env.NODE_ENV === 'production') {
  console.error(
    'npm start runs the demo, with simulated payments. In production, run csm serve: see docs/server.md.',
  );
  process.exit(1);
}

await import('./install.mjs');
await import('./build.mjs');

// In this process, so that a signal to npm reaches the server.
process.argv.splice(2, Infinity, 'demo');
await import('../dist/csm.js');
