package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Client sends requests as one user, always with a current access token. Without a SessionID it is anonymous.
type Client struct {
	UserID    uuid.UUID
	SessionID uuid.UUID

	server *Server
	header http.Header
}

// NewAnonymousClient returns a client that sends no access token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy of c that also sends the header name.
func (c *Client) WithHeader(name, value string) *Client {
	result := *c
	result.header = c.header.Clone()
	result.header.Set(name, value)
	return &result
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.server.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.Send(method, path, "application/json", &encoded)
}

// PostFile sends a multipart form with fields and one part named file.
func (c *Client) PostFile(path, fileName string, content []byte, fields map[string]string) *Response {
	t := c.server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

// Send serves one request, and fails the test when the response breaks the OpenAPI contract.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, body)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	if c.SessionID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.IssueAccessToken())
	}
	recorder := httptest.NewRecorder()
	c.server.App.Router.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.server.t}
	response.validate(request)
	return response
}

// IssueAccessToken returns a token that is valid at the clock's current time.
func (c *Client) IssueAccessToken() string {
	accessToken, err := c.server.App.Services.Authenticator.IssueAccessToken(c.UserID, c.SessionID)
	require.NoError(c.server.t, err)
	return accessToken
}
