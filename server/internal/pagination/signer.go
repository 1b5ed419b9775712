package pagination

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/samber/lo"

	"wanza.et/server/internal/apperror"
)

const signatureBytes = 12

var errInvalidCursor = apperror.Invalid("invalid_cursor", "cursor", "cursor must be the nextCursor of a previous page")

// Signer authenticates cursors, so that only a key that the server read from a row reaches a query.
// A cursor is the signature followed by the key's JSON, in base64url. It is not encrypted.
type Signer struct {
	Secret []byte
}

func encodeCursor[Key any](signer Signer, key Key) string {
	encodedKey := lo.Must(json.Marshal(key))
	return base64.RawURLEncoding.EncodeToString(append(signKey[Key](signer, encodedKey), encodedKey...))
}

func decodeCursor[Key any](signer Signer, cursor string) (*Key, error) {
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || len(content) < signatureBytes {
		return nil, errInvalidCursor
	}
	signature, encodedKey := content[:signatureBytes], content[signatureBytes:]
	var key Key
	if !hmac.Equal(signature, signKey[Key](signer, encodedKey)) || json.Unmarshal(encodedKey, &key) != nil {
		return nil, errInvalidCursor
	}
	return &key, nil
}

// signKey also covers the name of Key, so that a list refuses the cursor of a list with other columns.
func signKey[Key any](signer Signer, encodedKey []byte) []byte {
	mac := hmac.New(sha256.New, signer.Secret)
	fmt.Fprintf(mac, "cursor %s %s", reflect.TypeFor[Key](), encodedKey)
	return mac.Sum(nil)[:signatureBytes]
}
