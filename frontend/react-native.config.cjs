module.exports = {
  dependencies: {
    // Only Stockfish's source and networks are taken from this package; native/ wraps them.
    'dawikk-stock': { platforms: { android: null, ios: null } },
  },
};
