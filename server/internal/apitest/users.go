package apitest

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/api"
)

// Password is the password of every user that CreateUser makes.
const Password = "correct horse"

var (
	userCount       atomic.Int64
	getPasswordHash = sync.OnceValue(func() []byte {
		return lo.Must(bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost))
	})
)

// User is a signed-in account.
type User struct {
	*Client
	Phone    string
	Email    string
	FullName string
}

// CreateUser inserts an account and a session, without the registration flow.
func (s *Server) CreateUser(role api.Role) *User {
	s.t.Helper()
	number := userCount.Add(1)
	user := &User{
		Client:   &Client{UserID: uuid.New(), SessionID: uuid.New(), server: s, header: http.Header{}},
		Phone:    fmt.Sprintf("+25192%07d", number),
		Email:    fmt.Sprintf("user%d@example.com", number),
		FullName: fmt.Sprintf("User %d", number),
	}
	s.ExecSQL(`INSERT INTO users (id, phone, email, full_name, password_hash, role, language, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, 'en', $7)`,
		user.UserID, user.Phone, user.Email, user.FullName, string(getPasswordHash()), role, s.Clock.Now())
	s.ExecSQL(`INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at) VALUES ($1, $2, $3, $4)`,
		user.SessionID, user.UserID, user.SessionID[:], s.Clock.Now().AddDate(1, 0, 0))
	return user
}

// CreateFamilyMember adds Naol, born on 2022-02-01, to the family of c.
func (c *Client) CreateFamilyMember() api.FamilyMember {
	c.server.t.Helper()
	input := map[string]string{"name": "Naol", "birthDate": "2022-02-01", "sex": "male"}
	return Decode[api.FamilyMember](c.Post("/me/family-members", input))
}
