package upload

import (
	"cmp"
	"regexp"
	"strings"
)

// maxBaseNameBytes keeps a name under the 255 bytes of the phone's file system, where a download is saved.
const maxBaseNameBytes = 180

var (
	extensionByContentType = map[string]string{typeJPEG: ".jpg", typePNG: ".png", typePDF: ".pdf"}
	extensionPattern       = regexp.MustCompile(`(?i)\.(jpe?g|png|webp|hei[cf]|pdf)$`)
	// Control characters, direction overrides, and the characters that file systems reserve.
	unsafeCharacterPattern = regexp.MustCompile(`[\p{Cc}\p{Cf}/\\:*?"<>|]`)
)

// normalizeFileName returns name as valid, printable text with the extension of contentType.
func normalizeFileName(name, contentType string) string {
	baseName := unsafeCharacterPattern.ReplaceAllString(strings.ToValidUTF8(name, ""), "")
	baseName = extensionPattern.ReplaceAllString(strings.TrimSpace(baseName), "")
	baseName = strings.ToValidUTF8(baseName[:min(len(baseName), maxBaseNameBytes)], "")
	return cmp.Or(strings.Trim(baseName, ". "), "file") + extensionByContentType[contentType]
}
