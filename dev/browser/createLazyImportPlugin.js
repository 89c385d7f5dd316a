// On a phone, inline requires evaluate a screen or a language at its first use. This does the same
// for the production browser build.
import { transformAsync } from '@babel/core';

const LAZY_IMPORTER_PATTERN = /\/frontend\/src\/(navigation\/routes|i18n\/createI18n)\.js$/;

function inlineDefaultImports({ template }) {
  function replaceWithRequires(specifier) {
    const { source } = specifier.parent;
    for (const reference of specifier.scope.getBinding(specifier.node.local.name).referencePaths) {
      const required = template.expression.ast`require(${source})`;
      const isJson = source.value.endsWith('.json');
      reference.replaceWith(isJson ? required : template.expression.ast`${required}.default`);
    }
    specifier.parentPath.remove();
  }
  return { visitor: { ImportDefaultSpecifier: replaceWithRequires } };
}

async function transformImports(source) {
  const options = { babelrc: false, configFile: false, plugins: [inlineDefaultImports] };
  const { code, map } = await transformAsync(source, options);
  return { code, map };
}

export function createLazyImportPlugin() {
  return {
    name: 'lazy-imports',
    apply: 'build',
    transform: { filter: { id: LAZY_IMPORTER_PATTERN }, handler: transformImports },
  };
}
