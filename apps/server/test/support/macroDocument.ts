import { zipTextFiles } from './officeFiles';

const MEDIA_TYPE = 'application/vnd.oasis.opendocument.text';
const ODF = 'urn:oasis:names:tc:opendocument:xmlns';
const LIBRARY_NAMESPACE = 'xmlns:library="http://openoffice.org/2000/library"';

/** Returns an OpenDocument text whose macro creates `directory` when the document loads. */
export function createMacroDocument(directory: string) {
  const parts = {
    'content.xml': `<office:document-content xmlns:office="${ODF}:office:1.0" xmlns:script="${ODF}:script:1.0" xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:dom="http://www.w3.org/2001/xml-events" xmlns:ooo="http://openoffice.org/2004/office"><office:scripts><office:event-listeners><script:event-listener script:language="ooo:script" script:event-name="dom:load" xlink:href="vnd.sun.star.script:Standard.Module.Main?language=Basic&amp;location=document"/></office:event-listeners></office:scripts><office:body><office:text/></office:body></office:document-content>`,
    'Basic/script-lc.xml': `<library:libraries ${LIBRARY_NAMESPACE}><library:library library:name="Standard" library:link="false"/></library:libraries>`,
    'Basic/Standard/script-lb.xml': `<library:library ${LIBRARY_NAMESPACE} library:name="Standard"><library:element library:name="Module"/></library:library>`,
    'Basic/Standard/Module.xml': `<script:module xmlns:script="http://openoffice.org/2000/script" script:name="Module" script:language="StarBasic">Sub Main\nMkDir "${directory}"\nEnd Sub</script:module>`,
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
