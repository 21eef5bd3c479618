import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Calls `onPageChange({pageNumber, pageCount})` after loading and on each page change. */
export function PdfView({uri, onPageChange, onError, style}) {
  return (
    <Pdf
      source={{uri}}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      // The default is an unlocalized percentage.
      renderActivityIndicator={() => null}
      onLoadComplete={pageCount => onPageChange({pageNumber: 1, pageCount})}
      onPageChanged={(pageNumber, pageCount) =>
        onPageChange({pageNumber, pageCount})
      }
      onError={onError}
      style={style}
    />
  );
}
