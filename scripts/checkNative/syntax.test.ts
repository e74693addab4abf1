import { findSyntaxErrors } from './syntax';

describe.each([
  ['kotlin', 'class A {\n  fun run() { call(1) }\n}\n'],
  ['swift', 'class A {\n  func run() { call(1) }\n}\n'],
  ['java', 'class A {\n  void run() { call(1); }\n}\n'],
  ['ruby', "target 'A' do\n  call(1)\nend\n"],
])('findSyntaxErrors in %s', (language, source) => {
  it('accepts valid source', () => {
    expect(findSyntaxErrors(language, source)).toEqual([]);
  });

  it('finds a missing parenthesis', () => {
    expect(findSyntaxErrors(language, source.replace('(1)', '(1'))).not.toEqual([]);
  });
});
