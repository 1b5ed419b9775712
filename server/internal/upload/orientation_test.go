package upload

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const littleEndianTIFF = "II*\x00\x08\x00\x00\x00" + "\x01\x00" + "\x12\x01\x03\x00\x01\x00\x00\x00\x08\x00\x00\x00"

func TestReadOrientation_ReadsLittleEndian(t *testing.T) {
	t.Parallel()
	assert.Equal(t, uint16(8), readOrientation([]byte(littleEndianTIFF)))
}

func TestReadOrientation_IgnoresTruncatedBlock(t *testing.T) {
	t.Parallel()
	for length := range len(littleEndianTIFF) {
		assert.Zero(t, readOrientation([]byte(littleEndianTIFF[:length])), "length %d", length)
	}
}
