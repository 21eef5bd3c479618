/**
 * Replaces `import.meta` with `{}`. Hermes cannot parse the syntax, and PDF.js
 * reads it only on code paths for Node.js.
 */
module.exports = ({types}) => ({
  name: 'empty-import-meta',
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(types.objectExpression([]));
      }
    },
  },
});
