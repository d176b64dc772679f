import { useState } from 'react';
import { Box } from './elements';

function createTravel() {
  let [element, position] = [null, '0 0'];
  const draw = (ms = 0) => element && Object.assign(element.style, { transition: `translate ${ms}ms`, translate: position });
  const moveTo = ({ x, y }, ms) => {
    position = `${x}px ${y}px`;
    draw(ms);
  };
  const attach = (next) => {
    element = next;
    draw();
  };
  return { travel: { set: moveTo, attach }, slideHome: (ms) => moveTo({ x: 0, y: 0 }, ms) };
}

export const useTravel = () => useState(createTravel)[0];

export const Travelling = ({ travel: { attach }, tilt, style, ...rest }) => (
  <Box ref={attach} style={[style, { transform: `rotate(${tilt})` }]} {...rest} />
);
