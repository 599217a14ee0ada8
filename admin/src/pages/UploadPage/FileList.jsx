import {Box} from '@mui/material';
import {useVirtualizer} from '@tanstack/react-virtual';
import {useRef} from 'react';

import FileRow, {ROW_HEIGHT} from './FileRow';

/** Renders only the visible rows, since a whole Talmud is thousands of files. */
export default function FileList({rows, ...rowProps}) {
  const scrollRef = useRef(null);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 4,
  });

  return (
    <Box
      ref={scrollRef}
      tabIndex={0}
      role="region"
      aria-label="רשימת הקבצים"
      sx={{
        maxHeight: '56vh',
        overflow: 'auto',
        border: 1,
        borderColor: 'divider',
        borderRadius: 1,
      }}>
      <div
        role="list"
        style={{
          position: 'relative',
          minWidth: 800,
          height: virtualizer.getTotalSize(),
        }}>
        {virtualizer.getVirtualItems().map(({index, start}) => (
          <FileRow
            key={rows[index].name}
            row={rows[index]}
            top={start}
            {...rowProps}
          />
        ))}
      </div>
    </Box>
  );
}
