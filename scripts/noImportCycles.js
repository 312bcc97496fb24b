// An ESLint rule. The stock `import/no-cycle` ignores `import type`, which tangles files as much.
const fs = require("node:fs");
const path = require("node:path");

const ts = require("typescript");

const ROOT = path.join(__dirname, "..");
const ENDINGS = ["", ".ios", ".android", ".web", "/index"].flatMap((part) => [
  `${part}.ts`,
  `${part}.tsx`,
]);
const importsByFile = new Map();

/** The project's files that an import can mean, on any platform. */
function filesOf(specifier, importer) {
  if (!/^(\.|@\/)/.test(specifier)) return [];
  const base = path.resolve(path.dirname(importer), specifier.replace(/^@/, ROOT));
  const files = ENDINGS.map((ending) => path.normalize(base + ending));
  // A platform's file may take its types from the plain one of the same name.
  return files.filter((file) => file !== importer && fs.existsSync(file));
}

function importsOf(file) {
  if (!importsByFile.has(file)) {
    const { importedFiles } = ts.preProcessFile(fs.readFileSync(file, "utf8"));
    importsByFile.set(
      file,
      importedFiles.flatMap(({ fileName }) => filesOf(fileName, file)),
    );
  }
  return importsByFile.get(file);
}

/** The chain of imports from `file` to `target`, if there is one. */
function chainTo(target, file, visited) {
  if (file === target) return [file];
  if (visited.has(file)) return undefined;
  visited.add(file);
  for (const next of importsOf(file)) {
    const chain = chainTo(target, next, visited);
    if (chain) return [file, ...chain];
  }
  return undefined;
}

module.exports = {
  create(context) {
    const visited = new Set();
    function check(node) {
      for (const file of node.source ? filesOf(node.source.value, context.filename) : []) {
        const chain = chainTo(context.filename, file, visited);
        const names = chain?.map((one) => path.relative(ROOT, one)).join(" > ");
        if (names) context.report({ node, message: `Import cycle: ${names}` });
      }
    }
    return { ImportDeclaration: check, ExportNamedDeclaration: check, ExportAllDeclaration: check };
  },
};
