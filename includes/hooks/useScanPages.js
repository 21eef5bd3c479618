import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {MAX_PDF_PAGE_COUNT} from '../domain/pdfFiles';
import {useServices} from './useServices';

/** The page images of an unfinished scan. Their files are deleted on unmount. */
export function useScanPages() {
  const {fileSystem, scanner} = useServices();
  const [pageUris, setPageUris] = useState([]);
  const isMountedRef = useRef(false);

  function deleteFiles(uris) {
    uris.forEach(uri => fileSystem.deleteTemporaryFile(uri));
  }

  const deleteAllFiles = useEffectEvent(() => deleteFiles(pageUris));
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      deleteAllFiles();
    };
  }, []);

  /** Opens the system scanner and resolves the number of added pages. */
  async function addPages() {
    const addedUris = await scanner.scanPages({
      maxPageCount: MAX_PDF_PAGE_COUNT - pageUris.length,
    });
    if (isMountedRef.current) {
      setPageUris(uris => [...uris, ...addedUris]);
    } else {
      deleteFiles(addedUris);
    }
    return addedUris.length;
  }

  function movePage(pageUri, targetIndex) {
    setPageUris(uris => {
      const reorderedUris = uris.filter(uri => uri !== pageUri);
      reorderedUris.splice(targetIndex, 0, pageUri);
      return reorderedUris;
    });
  }

  function deletePage(pageUri) {
    setPageUris(uris => uris.filter(uri => uri !== pageUri));
    deleteFiles([pageUri]);
  }

  return {pageUris, addPages, movePage, deletePage};
}
