import {Children, cloneElement, isValidElement} from 'react';
import {listBidiControls, removeBidiControls} from '../domain/bidi';

function getPlainText(node) {
  return Children.toArray(node)
    .map(child =>
      isValidElement(child)
        ? getPlainText(child.props.children)
        : removeBidiControls(String(child)),
    )
    .join('');
}

/**
 * Returns the `children` of a Text with the control characters that keep their
 * visual order. A left-to-right run may span nested elements.
 */
export function insertBidiControls(children, direction) {
  const controls = listBidiControls(getPlainText(children), direction);
  if (controls.length === 0) {
    return children;
  }

  const controlsByIndex = new Map();
  for (const {index, character} of controls) {
    controlsByIndex.set(index, (controlsByIndex.get(index) ?? '') + character);
  }
  let textIndex = 0;

  function takeControls() {
    const characters = controlsByIndex.get(textIndex) ?? '';
    controlsByIndex.delete(textIndex);
    return characters;
  }

  function mapString(text) {
    let mappedText = '';
    for (const character of removeBidiControls(text)) {
      mappedText += takeControls() + character;
      textIndex += character.length;
    }
    return mappedText;
  }

  // Controls at the edges of an element stay outside it, and so out of its label.
  function mapNode(node) {
    if (typeof node === 'string' || typeof node === 'number') {
      return mapString(String(node));
    }
    if (Array.isArray(node)) {
      return Children.map(node, mapNode);
    }
    if (getPlainText(node) === '') {
      return node;
    }
    return [
      takeControls(),
      cloneElement(node, {key: textIndex}, mapNode(node.props.children)),
    ];
  }

  const mappedChildren = mapNode(children);
  return typeof mappedChildren === 'string'
    ? mappedChildren + takeControls()
    : [...mappedChildren, takeControls()];
}
