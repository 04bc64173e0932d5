// The same two made-up people, written in the layout of each program's export.

export const TWO_CLIENTS = [
  {
    name: 'Ann O’Hare',
    phone: '+442079460123',
    email: 'ann@example.com',
    addressLine: '4 Model Lane, Leeds LS1 1AA',
    note: null,
  },
  {
    name: 'Zoé Lebœuf',
    phone: '+33639981234',
    email: 'zoe@example.com',
    addressLine: '12 Rue de l’Église, 75004 Paris',
    note: 'Chien; sonner, attendre\n80 €\n+33199001234',
  },
];

const lines = (...all: string[]) => `${all.join('\r\n')}\r\n`;
const PHOTO = '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB';

const WINDOWS_1252: Record<string, number> = { '€': 0x80, '’': 0x92, œ: 0x9c };
export const inWindows1252 = (text: string) =>
  Buffer.from(Array.from(text, (letter) => WINDOWS_1252[letter] ?? letter.codePointAt(0)!));
export const inUtf16 = (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le');

/** As Android writes it: every byte, with soft line breaks that can fall inside a letter. */
const quoted = (text: string | Buffer) =>
  Buffer.from(text)
    .toString('hex')
    .toUpperCase()
    .replaceAll(/../g, '=$&')
    .replaceAll(/.{21}(?=.)/g, '$&=\r\n');
const QUOTED = 'CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE';
const NOTE = 'Chien; sonner, attendre\n80 €';
const ESCAPED_NOTE = String.raw`Chien\; sonner\, attendre\n80 €`;

// prettier-ignore
export const CLIENT_FILES = {
  'Android, vCard 2.1': Buffer.from(lines(
    'BEGIN:VCARD', 'VERSION:2.1', `N;${QUOTED}:${quoted('Lebœuf')};${quoted('Zoé')};;;`,
    'TEL;HOME;PREF:01-99-00-12-34', 'TEL;CELL:063-998-1234', 'TEL;WORK;FAX:0199009999', 'EMAIL;HOME:zoe@example.com',
    `ADR;HOME;${QUOTED}:;;${quoted('12 Rue de l’Église')};${quoted('Paris')};;${quoted('75004')};`,
    `NOTE;${QUOTED}:${quoted(NOTE)}=`, '', `PHOTO;ENCODING=BASE64;JPEG:${PHOTO}`, ` ${PHOTO}`, ' AQE=', '', 'END:VCARD',
    'BEGIN:VCARD', 'VERSION:2.1', `FN;CHARSET=Windows-1252;QUOTED-PRINTABLE:${quoted(inWindows1252('Ann O’Hare'))}`,
    'TEL;VOICE:+442079460123', 'EMAIL:ann@example.com', 'ADR;HOME:;;4 Model', ' Lane;Leeds;;LS1 1AA;', 'END:VCARD',
  )),
  'iCloud, vCard 3.0': Buffer.from(lines(
    'BEGIN:VCARD', 'VERSION:3.0', 'PRODID:-//Apple Inc.//iPhone OS 18.1//EN', 'N:Lebœuf;Zoé;;;', 'FN:Zoé Lebœuf'.normalize('NFD'),
    'item1.EMAIL;type=INTERNET;type=pref:Zoe@Example.com', 'item1.X-ABLabel:_$!<Other>!$_',
    'item2.TEL;type=pref:01\u00A099\u00A000\u00A012\u00A034', 'item2.X-ABLabel:atelier', 'TEL;type=IPHONE;type=CELL;type=VOICE:\u202A+33 6 39 98 12 34\u202C',
    'item3.ADR;type=HOME;type=pref:;;12 Rue de l’Église;Paris;;75004;France', 'item3.X-ABADR:fr',
    `NOTE:${ESCAPED_NOTE}`, `PHOTO;ENCODING=b;TYPE=JPEG:${PHOTO}`, ' AQ==', 'END:VCARD',
    'BEGIN:VCARD', 'VERSION:3.0', 'N:O’Hare;Ann;;;', 'FN:', 'ORG:;', 'TEL;type=HOME;type=VOICE:+44 (0)20 7946 0123',
    'EMAIL;type=INTERNET:ann@exam', ' ple.com', 'item1.ADR;type=HOME:;;4 Model Lane;Leeds;;LS1 1AA;United Kingdom', 'END:VCARD',
  )),
  'vCard 4.0, folded inside a letter': Buffer.from(Buffer.from(lines(
    'begin:vcard', 'version:4.0', 'fn:Zoé Lebœuf', 'TEL;VALUE=uri;TYPE="voice,cell";PREF=1:tel:+33-6-39-98-12-34',
    'TEL;VALUE=uri;TYPE="voice,home":tel:+33-1-99-00-12-34', 'EMAIL:zoe@example.com',
    'ADR;TYPE=home;LABEL="Chez: Zoé; Paris":;;12 Rue de l’Église;Paris;;75004;', `NOTE:${ESCAPED_NOTE}`,
    `PHOTO:data:image/jpeg;base64,${PHOTO.repeat(1000)}`, 'END:VCARDBEGIN:VCARD', 'VERSION:4.0', 'FN:Ann O’Hare',
    'TEL:0044 20 7946 0123', 'EMAIL:mailto:ann@example.com', 'ADR:;;4 Model Lane;Leeds;;LS1 1AA;', 'END:VCARD',
  )).toString('latin1').replace('\u00C3', '$&\r\n '), 'latin1'),
  'Google Contacts, old': inUtf16(lines(
    'Name,Given Name,Additional Name,Family Name,Yomi Name,Name Prefix,Short Name,Notes,Group Membership,E-mail 1 - Type,E-mail 1 - Value,' +
      'Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Address 1 - Type,Address 1 - Formatted,Address 1 - Street,' +
      'Address 1 - City,Address 1 - Postal Code,Address 2 - Street,Address 2 - City,Organization 1 - Name,Organization 1 - Title',
    `Zoé Lebœuf,Zoé,,Lebœuf,,,,"${NOTE}",* myContacts,* Home,zoe@example.com,Home,01 99 00 12 34,Mobile,06 39 98 12 34,Home,` +
      '"12 Rue de l’Église\n75004 Paris\nFR",12 Rue de l’Église,Paris,75004,1 Quai Exemple,Nice,,Gérante',
    'Ann O’Hare,Ann,,O’Hare,,,,,* myContacts,* ,ann@example.com,Home,+44 20 7946 0123,,,Home,"4 Model Lane\nLeeds LS1 1AA",,,,,,,',
  )),
  'Google Contacts, new': Buffer.from(lines(
    'First Name,Middle Name,Last Name,Phonetic First Name,Name Prefix,Name Suffix,Nickname,File As,Organization Name,Notes,Labels,' +
      'E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Street,Address 1 - City,Address 1 - Postal Code',
    `Zoé,,Lebœuf,Zoay,,,Zo,,,"${NOTE}",* myContacts,* Home,zoe@example.com,Mobile,+33 6 39 98 12 34 ::: 0639981234 ::: 01 99 00 12 34,12 Rue de l’Église,Paris,75004`,
    'Ann,,O’Hare,,,,,,,,* myContacts ::: * starred,* ,ann@example.com,,+44 20 7946 0123,4 Model Lane ::: 9 Mill Row,Leeds ::: York,LS1 1AA ::: YO1 1AA',
  )),
  'Outlook in English': Buffer.from(lines(
    '\uFEFFTitle,First Name,Middle Name,Last Name,Company,Job Title,Business Street,Business City,Business Postal Code,Home Street,' +
      'Home Street 2,Home City,Home Postal Code,Assistant\'s Phone,Business Fax,Business Phone,Home Phone,Mobile Phone,E-mail Address,' +
      'E-mail Type,E-mail Display Name,Manager\'s Name,Birthday,Notes',
    `Manager,Zoé,,Lebœuf,,,1 Quai Exemple,Nice,06000,12 Rue de l’Église,,Paris,75004,0199008888,0199009999,,01 99 00 12 34,06 39 98 12 34,zoe@example.com,SMTP,Zoé (zoe@example.com),Max,0/0/00,"${NOTE}"`,
    ',Ann,,O’Hare,,,4 Model Lane,Leeds,LS1 1AA,,,,,,,+44 (20) 7946 0123,,,ann@example.com,SMTP,,,0/0/00,"\r\n"',
  )),
  'Outlook in French': inWindows1252(lines(
    '"Titre","Prénom","Deuxième prénom","Nom","Société ","Titre","Rue (bureau)","Ville (bureau)","Code postal (bureau)","Rue (domicile)",' +
      '"Rue (domicile) 2","Ville (domicile)","Code postal (domicile)","Téléphone de l\'assistant(e)","Télécopie (bureau)","Téléphone 2 (bureau)",' +
      '"Téléphone (domicile)","Tél. mobile","Adresse de messagerie","Nom complet de l\'adresse de messagerie","Notes"',
    `"","Zoé","","Lebœuf","","Gérante",,,,"12 Rue de l’Église",,"Paris","75004","0199008888","0199009999",,"01.99.00.12.34","06.39.98.12.34","zoe@example.com","Zoé","${NOTE}"`,
    '"","Ann","","O’Hare","","","4 Model Lane","Leeds","LS1 1AA",,,,,,,"+44 20 7946 0123",,,"ann@example.com","",',
  )),
  'a French sheet with a title, whose phones became numbers': inWindows1252(lines(
    'sep=;', 'Clients;;;;;;;;;', ';;;;;;;;;', 'N° client;NOM;PRENOM;Portable;N° de téléphone;Courriel;Adresse;CP;Ville;Remarques',
    `1;Lebœuf;Zoé;6,39981234E+08;199001234,00;zoe@example.com;12 Rue de l’Église;75 004;Paris;"${NOTE}"`, '', '=====', ';;;;;;;;;',
    '2;O’Hare;Ann;-;442079460123;ann@example.com;4 Model Lane;LS1 1AA;Leeds;N/A',
  )),
  'a sheet saved as Unicode text': inUtf16(lines(
    '\tCustomer\tContact number\temailAddress\tAddress line 1\tAddress line 2\tComments',
    `\t Zoé  Lebœuf \t0639981234 / 0199001234\tZoé <zoe@example.com>\t12 Rue de l’Église,\t75004 Paris\t"${NOTE}"`,
    '\tAnn O’Hare\t\'+442079460123\tann@example.com\t4 Model Lane, Leeds LS1 1AA',
  )),
};
