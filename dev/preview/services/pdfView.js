import axios from 'axios';
import {useEffect, useEffectEvent, useState} from 'react';
import {Image, ScrollView, StyleSheet} from 'react-native';

/** Returns a PdfView that shows the pages as the dev server renders them. */
export function createPreviewPdfView(fileSystem) {
  return function PdfView({uri, onPageChange, onError, style}) {
    const [pages, setPages] = useState([]);

    const loadPages = useEffectEvent(async () => {
      try {
        const pdf = await fileSystem.readBase64(uri);
        const {data} = await axios.post('/dev/render-pdf', {pdf});
        setPages(data.pages);
        onPageChange({pageNumber: 1, pageCount: data.pages.length});
      } catch (error) {
        onError(error);
      }
    });
    useEffect(() => {
      loadPages();
    }, [uri]);

    function reportCenteredPage({nativeEvent}) {
      const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
      const centerOffset = contentOffset.y + layoutMeasurement.height / 2;
      onPageChange({
        pageNumber: Math.ceil(
          (centerOffset / contentSize.height) * pages.length,
        ),
        pageCount: pages.length,
      });
    }

    return (
      <ScrollView
        style={style}
        contentContainerStyle={styles.pages}
        scrollEventThrottle={100}
        onScroll={reportCenteredPage}>
        {pages.map(({image, width, height}, index) => (
          <Image
            key={index}
            source={{uri: `data:image/jpeg;base64,${image}`}}
            style={{aspectRatio: width / height}}
          />
        ))}
      </ScrollView>
    );
  };
}

const styles = StyleSheet.create({
  pages: {gap: 10},
});
