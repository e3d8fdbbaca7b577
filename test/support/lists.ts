/** A list as a groomer might keep it. Rows 7, 8 and 9 are faulty. */
export const OWN_SHEET = [
  '\ufeffOur regulars;;;;;;;',
  'CLIENT ;Mobile no.;Dogs;Breed;Born;Stamps;Last bath;Notes',
  'Inês Rocha;07700 900301;Faro;Whippet;02/05/2020;4;20/12/2026;"Nervous; go slowly"',
  'Omar Haddad;7700900302;Zara;Saluki;28/10/2022;11;;',
  'omar  haddad;+44 7700 900302;Ziggy;;;11;;',
  ';;;;;;;',
  'Pat Quinn;4,47701E+11;Rua;;;;;',
  ';07700 900304;Stray;;;;;',
  'Ida Berg;07700 900305;Loke;;;lots;;',
  '=2+2;07700 900306;"""Wee"" Jock & Tam";;;;;',
].join('\r\n');

export const TILL_ITEMS = [
  'Handle,SKU,Name,Option 1 value,Cost,Barcode,Price [High Street]',
  "lead,1,Lead,Short,3.00,'0012345678905,7.50",
  'lead,2,,Long,4.00,2.00000E+12,"9,5"',
  'ball,3,Ball,Regular,1.00,36000291452,£2',
  'mix,4,Pick and mix,,,,variable',
].join('\n');
