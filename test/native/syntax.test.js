const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { listFiles, readText } = require('./support/projectFiles');

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers with an ERROR node, or with an empty node for a missing token. */
function listErrorLineNumbers(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [start.line + 1];
  }
  return node.children().flatMap(listErrorLineNumbers);
}

describe.each([
  ['kotlin', 'android/app/src', /\.kt$/],
  ['swift', 'ios/Winnow', /\.swift$/],
  ['swift', 'ios/WinnowShare', /\.swift$/],
])('%s in %s', (language, directory, pattern) => {
  test.each(listFiles(directory, pattern))('%s parses', filePath => {
    const tree = parse(language, readText(filePath));

    expect(listErrorLineNumbers(tree.root())).toEqual([]);
  });
});
