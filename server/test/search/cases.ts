/** The server's tests and the app's both run these cases, so that the two normalizations stay equal. */

export const NORMALIZATION_CASES: [text: string, expectedText: string][] = [
  ['  Kavya   SURESH gowda ', 'kavya suresh gowda'],
  ['K.S. Tejas', 'ks tejas'],
  ['Tejas K S R', 'tejas ksr'],
  ['K.S.Tejas', 'ks tejas'],
  ["D’Costa D'Sa D´Mello", 'dcosta dsa dmello'],
  ['ÉMILE Rene\u0301e Søren', 'emile renee soren'],
  ['Anne-Marie (Annie)', 'annemarie annie'],
  ['ಲಕ್ಷ್\u200cಮಿ ರಾವ್\u200d', 'ಲಕ್ಷ್ಮಿ ರಾವ್'],
  ['ಕೆ. ಎಸ್. ರಾಧಾ', 'ಕೆಎಸ್ ರಾಧಾ'],
  ['ಎಸ್. ರಾವ್', 'ಎಸ್ ರಾವ್'],
  ['ಸ\u0cc6\u0cc2\u0cd5ನು ೨೦೨೭', 'ಸ\u0ccbನು 2027'],
  ['🏆 100%', '100'],
];

export const SEARCH_CASES: [search: string, name: string, isFound: boolean][] = [
  ['Kavya Gowda', 'Kavya Suresh Gowda', true],
  ['Gowda Kavya', 'Kavya Suresh Gowda', true],
  ['kav gow', 'Kavya Suresh Gowda', true],
  ['Kavya Shetty', 'Kavya Suresh Gowda', false],
  ['KS Tejas', 'K.S. Tejas', true],
  ['Tejas K. S.', 'KS Tejas', true],
  ['Dcosta', 'Maria D’Costa', true],
  ["d'costa", 'Maria Dcosta', true],
  ['Renee', 'Renée Pinto', true],
  ['Renée', 'Renee Pinto', true],
  ['Anne Marie', 'Anne-Marie Pinto', true],
  ['Anne-Marie', 'Anne Marie Pinto', true],
  ['Asha', 'Ananya Sharma', false],
  ['ರಾಜ್ಕುಮಾರ್', 'ರಾಜ್\u200cಕುಮಾರ್ ಗೌಡ', true],
  ['ರಾಜ್\u200cಕುಮಾರ್', 'ರಾಜ್ಕುಮಾರ್ ಗೌಡ', true],
  ['ಕೆಎಸ್ ರಾಧಾ', 'ಕೆ. ಎಸ್. ರಾಧಾ', true],
  ['ರಮಾ', 'ರಾಮ ಗೌಡ', false],
  ['ಸೆ', 'ಸ\u0ccbನು ಗೌಡ', false],
  ['%', 'Kavya Gowda', false],
];
