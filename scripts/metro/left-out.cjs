// Stands in for each unused part of a library. It is a function, as gesture-handler tests `instanceof FlatList`.
module.exports = function LeftOut() {
  throw new Error('This part of a library is not bundled. See scripts/metro/unused-parts.cjs.');
};
