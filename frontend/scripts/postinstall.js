// npm sets NODE_ENV to production when it omits dev dependencies, which the assets come from.
// Such an install is a server's, and needs none.
if (process.env.NODE_ENV !== 'production') await import('./generateAssets.js');
