import { zipTextFiles } from './officeFiles';

const MEDIA_TYPE = 'application/vnd.oasis.opendocument.spreadsheet';
const ODF = 'urn:oasis:names:tc:opendocument:xmlns';
const LIBRARY_NAMESPACE = 'xmlns:library="http://openoffice.org/2000/library"';

/** Returns an OpenDocument spreadsheet with a formula whose macro creates `directory`. */
export function createMacroDocument(directory: string) {
  const parts = {
    'content.xml': `<office:document-content xmlns:office="${ODF}:office:1.0" xmlns:table="${ODF}:table:1.0" xmlns:of="${ODF}:of:1.2"><office:body><office:spreadsheet><table:table><table:table-column/><table:table-row><table:table-cell table:formula="of:=MAIN()"/></table:table-row></table:table></office:spreadsheet></office:body></office:document-content>`,
    'Basic/script-lc.xml': `<library:libraries ${LIBRARY_NAMESPACE}><library:library library:name="Standard" library:link="false"/></library:libraries>`,
    'Basic/Standard/script-lb.xml': `<library:library ${LIBRARY_NAMESPACE} library:name="Standard" library:readonly="false" library:passwordprotected="false"><library:element library:name="Module"/></library:library>`,
    'Basic/Standard/Module.xml': `<script:module xmlns:script="http://openoffice.org/2000/script" script:name="Module" script:language="StarBasic">Function Main\nMkDir "${directory}"\nEnd Function</script:module>`,
  };
  const manifestEntries = ['/', ...Object.keys(parts)].map(
    (name) =>
      `<manifest:file-entry manifest:full-path="${name}" manifest:media-type="${name === '/' ? MEDIA_TYPE : 'text/xml'}"/>`,
  );
  return zipTextFiles({
    mimetype: MEDIA_TYPE,
    'META-INF/manifest.xml': `<manifest:manifest xmlns:manifest="${ODF}:manifest:1.0">${manifestEntries.join('')}</manifest:manifest>`,
    ...parts,
  });
}
