import type { ColumnRole } from '@csm/contract/schemas/bank-layouts';
import { fold } from '@csm/contract/rules/folding';

// What banks write in English, Dutch, German, French and Italian, as `fold` gives it.

const wordSet = (list: string): Set<string> => new Set(list.split(/,\s*/));

/** `A` is missing on purpose: it is a debit in Dutch (af) and a credit in Italian (avere). */
const CREDIT =
  wordSet(`+, c, cr, crdt, credit, in, incoming, money in, deposit, b, bij, bijschrijving, inkomend, h,
  haben, ein, eingang, gutschrift, einnahme, entree, entrant, recette, avere, accredito, credito, entrata, entrate`);
const DEBIT =
  wordSet(`-, d, db, dr, dbit, debit, out, outgoing, money out, withdrawal, af, afschrijving, debet,
  uit, uitgaand, s, soll, aus, ausgang, belastung, lastschrift, ausgabe, sortie, sortant, depense, dare, addebito,
  debito, uscita, uscite`);

const BOOKED =
  wordSet(`book, booked, completed, complete, posted, settled, cleared, executed, geboekt, verwerkt,
  voltooid, uitgevoerd, afgerond, gebucht, umsatz gebucht, abgeschlossen, ausgefuhrt, comptabilise, comptabilisee,
  execute, executee, effectue, effectuee, termine, terminee, valide, validee, contabilizzato, contabilizzata,
  eseguito, eseguita, completato, completata`);
const UNBOOKED =
  wordSet(`pdng, pending, not booked, unbooked, reserved, authorised, authorized, processing, scheduled,
  declined, failed, rejected, reverted, cancelled, canceled, in behandeling, in afwachting, niet geboekt, gereserveerd,
  reservering, gepland, geweigerd, geannuleerd, vorgemerkt, umsatz vorgemerkt, nicht gebucht, offen, ausstehend,
  in bearbeitung, abgelehnt, storniert, en attente, en cours, a venir, non comptabilise, non comptabilisee, refuse,
  rejete, annule, annulee, autorizzato, non contabilizzato, da contabilizzare, in attesa, in sospeso, in corso,
  prenotato, rifiutato, annullato`);

const LONGEST_WORD = 30;

const meaningIn =
  (yes: Set<string>, no: Set<string>) =>
  (cell: string): boolean | undefined => {
    const word = cell.length > LONGEST_WORD ? '' : fold(cell);
    return yes.has(word) ? true : no.has(word) ? false : undefined;
  };

/** Both answer undefined for a word that they do not know. */
export const meansCredit = meaningIn(CREDIT, DEBIT);
export const meansBooked = meaningIn(BOOKED, UNBOOKED);

export const namesReversal = (kind: string): boolean =>
  /storn|revers|recall|terugboek|rue?ckbuch|rue?ckruf|extourne|contre.?passation/.test(fold(kind));

const OTHER_PARTY =
  'counter|payer|sender|tegen|gegen|beteiligt|pflichtig|auftraggeber|contrepartie|emetteur|donneur|controparte|ordinante|mittente';

/** Tried on a heading's key, the best pattern first. */
export const HEADINGS: Record<ColumnRole | 'text', RegExp[]> = {
  date: [
    /^(?!.*valut).*(book|post|complet|boek|buchung|compta|contab|registraz)/,
    /^(?!.*(valu|valeur|wert|rente|interest)).*(dat[aeu]|tag$|dag$|day$|jour|giorno)/,
  ],
  amount: [
    /^(credits?|bij|haben|avere|in)(amount|bedrag|betrag)?(eur|euros?|chf|gbp)?$/,
    /(paid|money)in|incoming|inflow|deposit|bijschrijving|bijgeschreven|ontvangen|inkomsten|gutschrift|einga?e?ng|einnahme|entree|recette|entrat|accredit|(amount|montant|bedrag|betrag|importo)(du)?(credit|bij|haben|avere)/,
    /^(amount|bedrag|betrag|umsatz|montant|importo)(in|en)?(eur|euros?|chf|gbp)?$/,
    /^(?!.*(orig|oorspr|ursprung|fee|fremd)).*(amount|bedrag|betrag|umsatz|montant|somme|importo|ammontare)/,
  ],
  debit: [
    /^(debits?|debet|af|soll|dare|out)(amount|bedrag|betrag)?(eur|euros?|chf|gbp)?$/,
    /(paid|money)out|outgoing|outflow|withdraw|afschrijving|afgeschreven|uitgaven|belastung|^lastschrift(eur|chf)?$|ausga?e?ng|ausgabe|sortie|depense|uscit|addebit|(amount|montant|bedrag|betrag|importo)(du)?(deb[ie]t|af|soll|dare)/,
  ],
  direction: [
    /^(afbij|bijaf|deb[ie]tcredit|creditdeb[ie]t|dc|cd|drcr|crdr|inout|sh|sollhaben\w*|dareavere|da|direction|richting|richtung|sens|segno|sign)$/,
  ],
  status: [/^(\w*status|state|statut|etat|stato\w*)$/],
  currency: [/^(?!.*(orig|oorspr|ursprung|fee|fremd)).*(currenc|munt|valuta|devi[es]|wae?hrung|divisa)/],
  balance: [/balance|saldo|kontostand|solde/],
  account: [new RegExp(`^(?!.*(${OTHER_PARTY}|benefic|empfa)).*(account|rekening|konto|compte|conto)`)],
  payerIban: [new RegExp(OTHER_PARTY), /iban/],
  payerName: [
    new RegExp(
      `^(?!.*(iban|bic|konto|rekening|account|compte|conto)).*(${OTHER_PARTY}|absender|betaler|payeur)`,
    ),
    /^(from|van|von|de|da)$|^(name|naam|nom$|nome|nominativo|tiers|partner)/,
  ],
  bankReference: [
    /^(transactionid|bankreference|volgnr|transactieid|bankreferenz|transaktionsid|referencebancaire|idoperazione|cro|trn)$/,
  ],
  endToEndId: [/endtoend|kundenreferenz/],
  kind: [
    /^((transaction)?type|mutatiesoort|soort|buchungstext|umsatzart|vorgang|typed?operation|tipo(operazione)?)$/,
  ],
  returnReason: [/returnreason|redenretour|rue?ckgabegrund|motifd[eu]re(jet|tour)/],
  text: [
    /descri|detail|refer|remittance|memo|narrative|message|purpose|note|omschrijving|mededeling|kenmerk|zweck|text|beschreibung|mitteilung|libelle|communication|motif|objet|intitule|causale|riferimento|dettagli/,
  ],
};
