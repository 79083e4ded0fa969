/**
 * Returns the function that turns each page of exportAccountData into the next part of one JSON
 * object, so that a large account is never held in memory. A section can continue on the next page.
 */
export function createExportSerializer() {
  let openSectionName = null;
  let isSectionEmpty = true;

  return function serializePage({records, nextCursor}) {
    let text = '';
    for (const [sectionName, sectionRecords] of Object.entries(records)) {
      if (sectionName !== openSectionName) {
        text += openSectionName === null ? '{' : '\n  ],';
        text += `\n  ${JSON.stringify(sectionName)}: [`;
        openSectionName = sectionName;
        isSectionEmpty = true;
      }
      for (const record of sectionRecords) {
        text += `${isSectionEmpty ? '' : ','}\n    ${JSON.stringify(record)}`;
        isSectionEmpty = false;
      }
    }
    return nextCursor ? text : `${text}\n  ]\n}\n`;
  };
}
