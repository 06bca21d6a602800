import { correctAddress } from './correct-address';

test.each([
  ['gmial.com', 'gmail.com'],
  ['gmail.con', 'gmail.com'],
  ['gmail.co', 'gmail.com'],
  ['hotmial.nl', 'hotmail.nl'],
  ['outlok.com', 'outlook.com'],
  ['t-onlin.de', 't-online.de'],
  ['libreo.it', 'libero.it'],
  ['ornage.fr', 'orange.fr'],
  ['zigo.nl', 'ziggo.nl'],
  ['ironlotus.con', 'ironlotus.com'],
])('%s is taken for %s', (typed, meant) => {
  expect(correctAddress(` R&D@${typed} `)).toBe(`r&d@${meant}`);
});

test.each(
  `gmail.com libero.it gmx.at gmx.li web.de mail.de email.it hotmail.es live.nl home.nl kpn.nl tim.it line.nl
   müller.de example.com example.org boxe.lu gym.amsterdam wkn.de mma.com orange.be hotmail.lu`.split(/\s+/),
)('%s is left alone', (domain) => expect(correctAddress(`kasse@${domain}`)).toBeUndefined());
