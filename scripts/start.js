await import('./install.js');
await import('./build.js');
process.argv.splice(2, 0, 'serve');
await import('../server/bin/arrival-card.js');
