package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
)

// PDFContent is the file that UploadPDF sends.
const PDFContent = "%PDF-1.4\n%%EOF\n"

// PostUpload sends content to POST /uploads.
func (c *Client) PostUpload(purpose api.UploadPurpose, fileName string, content []byte) *Response {
	return c.PostFile("/uploads", fileName, content, map[string]string{"purpose": string(purpose)})
}

// UploadPhoto stores a small JPEG and returns its URL.
func (c *Client) UploadPhoto(purpose api.UploadPurpose) string {
	c.server.t.Helper()
	var photo bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return Decode[api.Upload](c.PostUpload(purpose, "photo.jpg", photo.Bytes())).URL
}

// UploadPDF stores an attachment named result.pdf and returns its URL.
func (c *Client) UploadPDF() string {
	c.server.t.Helper()
	return Decode[api.Upload](c.PostUpload(api.UploadPurposeAttachment, "result.pdf", []byte(PDFContent))).URL
}

// CountUploadFiles returns the number of files in the upload directory, temporary ones included.
func (s *Server) CountUploadFiles() int {
	s.t.Helper()
	fileCount := 0
	require.NoError(s.t, filepath.WalkDir(s.Config.UploadDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}
