import axios from 'axios';
import {renderJpeg} from './browserFiles';

/** Straightens a sample's SVG and crops it to its sheet of paper, if it has one. */
function cropToSheet(markup) {
  const svg = new DOMParser().parseFromString(
    markup,
    'image/svg+xml',
  ).documentElement;
  const sheet = svg.querySelector('rect[filter="url(#shadow)"] + rect');
  if (sheet) {
    const [x, y, width, height] = ['x', 'y', 'width', 'height'].map(name =>
      sheet.getAttribute(name),
    );
    svg.querySelector('g').removeAttribute('transform');
    svg.setAttribute('viewBox', `${x} ${y} ${width} ${height}`);
    svg.setAttribute('width', width * 1.5);
    svg.setAttribute('height', height * 1.5);
  }
  return new XMLSerializer().serializeToString(svg);
}

/** A scanner whose pages show the device's sample. */
export function createPreviewScanner(device, fileSystem) {
  return {
    async scanPages() {
      const {sampleId, scannedPageCount} = device.getState();
      device.setState({inputSampleId: sampleId});
      const {data} = await axios.get(`/dev/samples/${sampleId}.svg`);
      const blob = new Blob([cropToSheet(data)], {type: 'image/svg+xml'});
      const image = await renderJpeg(URL.createObjectURL(blob));
      return Array.from({length: scannedPageCount}, () =>
        fileSystem.addTemporaryFile(image),
      );
    },
  };
}
